import { DEV_RECEIPT_PUBLIC_KEY, DEV_RECEIPT_SIGNING_KEY } from '../../dev/fakes/devReceiptKeys';
import { createServer } from '../src/createServer';
import { closeOnSignal, exitWithStartupError } from '../src/lifecycle';
import { DEFAULT_PORT, DEFAULT_RATE_LIMIT_PER_MINUTE } from '../src/settings';

import { createFakeGateway } from './fakeGateway';
import { registerFakePaymentPage } from './fakePaymentPage';
import { getLocalDatabaseUrl } from './localDatabase';

async function startDevServer(): Promise<void> {
  const host = process.env.HOST || '127.0.0.1';
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const paymentGateway = createFakeGateway(process.env.PUBLIC_URL || `http://${host}:${port}`);
  const server = await createServer({
    databaseUrl: getLocalDatabaseUrl(),
    receiptSigningKey: DEV_RECEIPT_SIGNING_KEY,
    paymentGateway,
    rateLimitPerMinute: DEFAULT_RATE_LIMIT_PER_MINUTE,
    logStream: process.stdout,
  });
  registerFakePaymentPage(server, paymentGateway);
  closeOnSignal(server);
  await server.listen({ host, port });
  server.log.info({ receiptPublicKey: DEV_RECEIPT_PUBLIC_KEY }, 'using the fake gateway and the development key');
}

startDevServer().catch(exitWithStartupError);
