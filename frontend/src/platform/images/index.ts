export { pickImages, recoverPickedImages, type PickedImage } from './pick';
export { prepareImage } from './prepare';
