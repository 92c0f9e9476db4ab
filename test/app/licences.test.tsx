import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('opens the licence text of a package', async () => {
  await renderApp({ tab: 'Settings' });
  fireEvent.press(await screen.findByText('Licences'));

  fireEvent.press(await screen.findByText('yup'));

  expect(
    await screen.findByText(/Copyright \(c\) 2014 Jason Quense/),
  ).toBeOnTheScreen();
});
