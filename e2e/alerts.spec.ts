import { expect, test } from './support/fixtures';

test('an owner sets a threshold, and the alert opens its plant', async ({
  app,
  page,
}) => {
  await app.open({ isPro: true });

  await test.step('the owner allows notifications and sets the level', async () => {
    await page.getByRole('button', { name: /^Alerts/ }).click();
    await page.getByRole('button', { name: 'Allow notifications' }).click();
    await page.getByRole('button', { name: 'Below 20%' }).click();
    await page.getByRole('textbox', { name: 'Battery level' }).fill('40');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Below 40%')).toBeVisible();
  });

  await test.step('a typed load can exceed the slider’s range', async () => {
    await page.getByRole('button', { name: 'High load' }).click();
    await page.getByRole('textbox', { name: 'Home load' }).fill('22 kW');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Above 22,000 W')).toBeVisible();
  });

  await test.step('a check finds the other plant’s battery low', async () => {
    await app.run(({ services, fakes, operations }) => {
      fakes.cloud.setSoc('orchard-farm', 35);
      return operations.runPeriodicCheck(services);
    });
    await expect(page.getByTestId('alert-history')).toContainText(
      'The battery is at 35%, below your 40% alert level.',
    );
  });

  await test.step('the notification opens that plant’s dashboard', async () => {
    await page
      .getByTestId('notification-banner')
      .getByText('Low battery at Orchard Farm')
      .click();
    await expect(
      page.getByRole('button', { name: /^Orchard Farm/ }),
    ).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Alerts, 2 unread' }),
    ).toBeVisible();
  });
});

test('a full history scrolls to its end with few rows mounted', async ({
  app,
  page,
}) => {
  await app.open({
    isPro: true,
    prepare: ({ services, operations }) =>
      operations.addAlertEvents(
        services.database,
        Array.from({ length: 1000 }, (_, index) => ({
          id: String(index),
          plantId: 'maple-cottage',
          type: 'highLoad',
          at: services.clock.now() - index * 7_200_000,
          title: `Event ${index + 1}`,
          message: 'Your home is using 7,420 W.',
          read: true,
        })),
      ),
  });
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await page.getByText('Event 1', { exact: true }).hover();

  // The check at launch adds one event, which removes the oldest.
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(page.getByText('Event 999')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Event \d+$/).count()).toBeLessThan(60);
});
