import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Only iOS reads these. Android follows the page's own margins. */
const MARGINS = { top: 50, right: 45, bottom: 50, left: 45 };

/** Makes a PDF and opens the share sheet. The file stays until the next sweep of the cache, as other exports do. */
export async function offerAsPdf(html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
