import { expect, test } from './support';

test('a heading in a script that the system draws is bold', async ({ page, tenant, openApp }) => {
  const worker = await tenant.createWorker('Δήμητρα', { email: tenant.buildEmail('Dimitra') });
  await openApp(tenant.admin, `/swirl?center=${worker.id}`);
  await expect(page.getByRole('heading', { name: 'Δήμητρα Example' })).toHaveCSS('font-weight', '700');
});

test("a long email address in the swirl's pane wraps before its @", async ({ page, tenant, openApp }) => {
  const email = 'dimitra.papadopoulou@larkfield.example';
  const worker = await tenant.createWorker('Dimitra', { email });
  await openApp(tenant.admin, `/swirl?center=${worker.id}`);

  const atSignIndent = await page.getByText(email).evaluate((element) => {
    const atSignIndex = element.textContent.indexOf('@');
    const range = new Range();
    range.setStart(element.firstChild, atSignIndex);
    range.setEnd(element.firstChild, atSignIndex + 1);
    return range.getBoundingClientRect().left - element.getBoundingClientRect().left;
  });
  expect(atSignIndent).toBe(0);
});
