import { render, screen } from '@testing-library/react-native';

import { SelectField } from './SelectField';

test.each([
  ['Portugiesisch', true],
  ['Words from my first week on the surgical ward', false],
])('the value "%s" has adjustsFontSizeToFit set to %s', async (valueLabel, expectedValue) => {
  await render(<SelectField label="Save to" valueLabel={valueLabel} onPress={() => {}} />);

  expect(screen.getByText(valueLabel)).toHaveProp('adjustsFontSizeToFit', expectedValue);
});
