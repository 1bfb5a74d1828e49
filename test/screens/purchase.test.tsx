import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { FAKE_PAID_REFERENCE } from '../../dev/fakes/fakePurchaseService';
import { PURCHASE_RETURN_URL } from '../../src/domain/purchase/checkoutProtocol';
import { advanceTime, enterText, pressButton, relaunchApp, renderApp } from '../support/renderApp';
import { selectRows, storeProReceipt } from '../support/sampleData';
import { createTestDevice } from '../support/testDevice';

import { getButton, getHeading } from './support/elements';
import { openUrl, returnToForeground } from './support/systemEvents';

const FORMATTED_REFERENCE_PATTERN = /^(\w{4}-){4}\w{4}$/;

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function buyPro(purchaseOutcome) {
  device.conditions.purchaseOutcome = purchaseOutcome;
  await renderApp(device, '/upgrade');
  await pressButton(/^Buy Pro/);
}

async function restorePro(typedReference) {
  await renderApp(device, '/upgrade');
  await pressButton('Restore purchase');
  await enterText('Purchase reference', typedReference);
  await pressButton('Restore Pro');
}

describe('Buy', () => {
  test('shows the reference of a paid purchase', async () => {
    await buyPro('paid');

    expect(screen.getByText(FORMATTED_REFERENCE_PATTERN)).toBeOnTheScreen();
  });

  test.each([
    ['declined', 'Your card has insufficient funds.'],
    ['failed', 'Your card has insufficient funds.'],
    ['refused', 'Too many attempts. Try again in a minute.'],
    ['cancelled', /you haven’t been charged/],
    ['expired', /you haven’t been charged/],
    ['processing', /^Your payment is being processed/],
    ['refunded', /^This purchase was refunded/],
    ['invalidReceipt', /^The receipt couldn’t be verified/],
    ['unreachable', "Purchase couldn't be completed; you weren't charged unless you got a confirmation"],
    ['notConfigured', /^Purchases aren’t available/],
    ['browserUnavailable', /^The payment page couldn’t open/],
  ])('explains why the outcome "%s" gives no Pro', async (purchaseOutcome, expectedMessage) => {
    await buyPro(purchaseOutcome);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await selectRows(device.database, 'entitlement')).toMatchObject([{ pro: 0 }]);
  });

  test('is busy while the payment page is open', async () => {
    await buyPro('inProgress');

    expect(getButton('Waiting for your payment')).toBeBusy();
  });

  test('succeeds after a decline', async () => {
    await buyPro('declined');
    device.conditions.purchaseOutcome = 'paid';

    await pressButton(/^Buy Pro/);

    expect(getHeading('You have Pro')).toBeOnTheScreen();
  });

  test('completes after the Upgrade screen is closed', async () => {
    await buyPro('inProgress');
    await pressButton('Close');
    device.conditions.purchaseOutcome = 'paid';

    await advanceTime(device, 1000);

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('completes at the next launch if the reply was lost', async () => {
    await buyPro('replyLost');

    await relaunchApp(device);

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('completes on a return to the foreground if the payment was delayed', async () => {
    await buyPro('processing');
    device.conditions.purchaseOutcome = 'paid';

    await returnToForeground();

    expect(getHeading('You have Pro')).toBeOnTheScreen();
  });

  test('gives no Pro for the return link alone', async () => {
    await buyPro('cancelled');

    await openUrl(PURCHASE_RETURN_URL);

    expect(getButton(/^Buy Pro/)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test.each(['TEST-2222-3333-4444-5555', 'test2222333344445555', ' Test 2222 3333 – 4444 5555 '])(
    'accepts "%s"',
    async (typedReference) => {
      await restorePro(typedReference);

      expect(getHeading('You have Pro')).toBeOnTheScreen();
    },
  );

  test.each([
    ['TEST-2222', 'A reference has 20 letters and digits.'],
    ['TEST-2222-3333-4444-6666', 'No purchase has this reference. Check it for typos.'],
  ])('keeps "%s" in its field with a message', async (typedReference, expectedMessage) => {
    await restorePro(typedReference);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purchase reference')).toHaveDisplayValue(typedReference);
  });

  test.each([
    ['refunded', /^This purchase was refunded/],
    ['unreachable', /^Purchase couldn't be completed/],
  ])('explains the outcome "%s"', async (purchaseOutcome, expectedMessage) => {
    device.conditions.purchaseOutcome = purchaseOutcome;

    await restorePro(FAKE_PAID_REFERENCE);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a stored receipt', () => {
  beforeEach(() => storeProReceipt(device.database));

  test('gives Pro offline', async () => {
    device.conditions.purchaseOutcome = 'unreachable';

    await renderApp(device);

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('gives no Pro if it is forged', async () => {
    await device.database.updateTable('entitlement').set({ receiptId: 'TEST2222333344446666' }).execute();

    await renderApp(device);

    expect(getButton('3 sessions left today')).toBeOnTheScreen();
  });

  test('has a reference that Settings copies', async () => {
    const setClipboardText = jest.spyOn(Clipboard, 'setStringAsync').mockResolvedValue(true);
    await renderApp(device, '/settings');

    await pressButton('Copy purchase reference');

    expect(setClipboardText).toHaveBeenCalledWith('TEST-2222-3333-4444-5555');
  });
});
