import { screen } from '@testing-library/react-native';
import { sections } from '../../src/content/catalog';
import { getSectionCards } from '../../src/content/lookup';
import { advanceTime, launchApp, restartApp } from '../helpers/appHarness';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import { openPurchase, openSection, pressById, waitUntil } from '../helpers/userActions';

const TIMEOUT_MS = 15 * 60_000;

test(
  'after a purchase and a restart, all 360 cards can be played to completion',
  async () => {
    const device = await launchApp();
    await openPurchase();
    await pressById('buy');
    await restartApp(device);

    for (const section of sections) {
      await openSection(section.id);
      for (const card of getSectionCards(section.id)) {
        await waitUntil(() => screen.queryByTestId(`card-${card.id}`) !== null);
        await advanceTime(400);
        if (card.mode === 'listen') {
          await pressById('listen-picture');
          await waitUntil(() => getSavedCompletedIds(device).includes(card.id));
          await waitUntil(() => screen.queryByTestId('next-card') !== null);
          await pressById('next-card');
        } else {
          await pressById(`option-${card.correctOptionId}`);
        }
      }
      await waitUntil(() => screen.queryByTestId('go-home') !== null);
      await pressById('go-home');
    }

    expect(getSavedCompletedIds(device)).toHaveLength(360);
  },
  TIMEOUT_MS,
);
