import { storeImages } from '@/components/asset/add-images';
import { Refusal } from '@/domain/refusal';
import { countOf } from '@/domain/text';
import { recoverPickedImages } from '@/platform/images';
import { showError, showToast } from '@/stores/overlays';
import { withoutAutoLock } from '@/stores/session';

/** Finishes adding the images that were being picked when Android ended the app. */
export const recoverImages = (): Promise<void> =>
  withoutAutoLock(async () => {
    const { added, problems } = await storeImages(await recoverPickedImages());
    if (problems.length > 0)
      throw new Refusal(
        `${countOf(problems.length, 'image')} from earlier could not be added. Please choose again.`,
      );
    if (added.length > 0)
      showToast(
        `${countOf(added.length, 'image')} from earlier added to Images`,
      );
  }).catch(showError);
