import { AccessibilityInfo } from 'react-native';

import { renderMeterEntry } from '../../../dev/testing/meterEntry';
import { enterText } from '../../../dev/testing/screens';

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMessage.mockClear());

test('an error is announced when it appears', async () => {
  await renderMeterEntry();

  await enterText('In', '15.5');

  expect(announceMessage).toHaveBeenCalledWith('Use whole numbers only');
});

test('an unchanged error is not announced again', async () => {
  await renderMeterEntry();
  await enterText('In', '15.5');

  await enterText('In', '15.55');

  expect(announceMessage).toHaveBeenCalledTimes(1);
});
