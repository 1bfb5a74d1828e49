import { createServer } from './createServer';
import { closeOnSignal, exitWithStartupError } from './lifecycle';
import { RETURN_PATH } from './routes';
import { readSettings } from './settings';
import { createStripeGateway } from './stripeGateway';

async function startServer(): Promise<void> {
  const { stripeSecretKey, publicUrl, host, port, ...serverSettings } = readSettings(process.env);
  const paymentGateway = createStripeGateway({ secretKey: stripeSecretKey, returnUrl: publicUrl + RETURN_PATH });
  const server = await createServer({ ...serverSettings, paymentGateway, logStream: process.stdout });
  closeOnSignal(server);
  await server.listen({ host, port });
}

startServer().catch(exitWithStartupError);
