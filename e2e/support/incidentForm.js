import { createPlainImage } from '../../dev/testing/photoBuilders.js';

async function renderPhotoFile(color) {
  const buffer = await createPlainImage(2400, 1800, color).jpeg().toBuffer();
  return { name: `${color}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Adds two photos from the gallery to the open incident form. */
export async function addGalleryPhotos(app) {
  const files = await Promise.all(['slategray', 'tan'].map(renderPhotoFile));
  await app.pressControl('incidents.photos.add');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('incidents.photos.gallery');
  await (await fileChooser).setFiles(files);
  await app.page.getByTestId('photo-thumbnail').last().waitFor();
}
