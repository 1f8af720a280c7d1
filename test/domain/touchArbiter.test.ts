import { createTouchArbiter } from '../../src/domain/touchArbiter';

function tapBesideRestingTouch() {
  const arbiter = createTouchArbiter();
  arbiter.beginTouch('resting');
  arbiter.beginTouch('tapped');
  return { arbiter, isTapAccepted: arbiter.claimAttempt('tapped') };
}

test('a tap beside a resting touch counts', () => {
  expect(tapBesideRestingTouch().isTapAccepted).toBe(true);
});

test('the release of the resting touch does not count', () => {
  expect(tapBesideRestingTouch().arbiter.claimAttempt('resting')).toBe(false);
});

test('a new touch counts after a cancelled one', () => {
  const { arbiter } = tapBesideRestingTouch();

  arbiter.beginTouch('resting');

  expect(arbiter.claimAttempt('resting')).toBe(true);
});
