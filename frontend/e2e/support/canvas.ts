import type { Locator, Page } from '@playwright/test';

/** The canvas in view, once it answers to gestures. */
export async function readyCanvas(page: Page) {
  const canvas = page.getByRole('img').and(page.locator('[aria-busy="false"]'));
  await canvas.waitFor();
  return canvas;
}

export async function centreOf(target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Where a name or a line's label is drawn. */
export const placeOf = async (page: Page, text: string) =>
  centreOf((await readyCanvas(page)).getByText(text, { exact: true }));

/** Nothing drawn is an element to click: the canvas works out what a tap landed on. */
export async function tapOnCanvas(page: Page, text: string) {
  const { x, y } = await placeOf(page, text);
  await page.mouse.click(x, y);
}

export async function dragBy(
  page: Page,
  from: { x: number; y: number },
  across: number,
  down: number,
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + across, from.y + down, { steps: 10 });
  await page.mouse.up();
}
