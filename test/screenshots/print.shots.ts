import { test } from '../e2e/support/app';
import { openPrintedPage } from '../e2e/support/print';
import { PRINT_SONGS } from '../fixtures/printSongs';

for (const [name, song] of Object.entries(PRINT_SONGS)) {
  test(`print-${name} as PDF`, async ({ page }) => {
    const printedPage = await openPrintedPage(page, song);
    for (const format of ['A4', 'Letter']) {
      await printedPage.pdf({
        format,
        path: `screenshots/print-${name}.${format}.pdf`,
      });
    }
  });
}
