import type { PhotoFilesAdapter } from '@/adapters';
import { calculatePhotoSize, JPEG_QUALITY } from '@/utils/photo-size';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Temporary files are object URLs. Stored photos are also in Cache Storage, to survive a reload. */
export class BrowserPhotoFiles implements PhotoFilesAdapter {
  readonly temporaryUris = new Set<string>();
  readonly storedUris = new Map<string, string>();

  private constructor(private readonly cache: Cache) {}

  static async open(): Promise<BrowserPhotoFiles> {
    const files = new BrowserPhotoFiles(await caches.open('photos'));
    for (const request of await files.cache.keys()) {
      const blob = await (await files.cache.match(request))?.blob();
      const fileName = new URL(request.url).pathname.slice(1);
      if (blob) files.storedUris.set(fileName, URL.createObjectURL(blob));
    }
    return files;
  }

  private createTemporaryFile(blob: Blob): string {
    const uri = URL.createObjectURL(blob);
    this.temporaryUris.add(uri);
    return uri;
  }

  copyToTemporaryFile = async (uri: string) => this.createTemporaryFile(await readBlob(uri));

  encodeJpeg = async (sourceUri: string) => {
    const bitmap = await createImageBitmap(await readBlob(sourceUri));
    const { width, height } = calculatePhotoSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return this.createTemporaryFile(jpeg);
  };

  storePhoto = async (temporaryUri: string) => {
    const fileName = `${crypto.randomUUID()}.jpg`;
    await this.cache.put(`/${fileName}`, new Response(await readBlob(temporaryUri)));
    this.temporaryUris.delete(temporaryUri);
    this.storedUris.set(fileName, temporaryUri);
    return fileName;
  };

  getPhotoUri = (fileName: string) => this.storedUris.get(fileName) ?? `blob:${fileName}`;

  hasPhoto = async (fileName: string) => this.storedUris.has(fileName);

  listPhotos = async () => [...this.storedUris.keys()];

  appendPhotoPart = async (form: FormData, fieldName: string, fileName: string) => {
    form.append(fieldName, await readBlob(this.getPhotoUri(fileName)), fileName);
  };

  deletePhoto = async (fileName: string) => {
    this.storedUris.delete(fileName);
    await this.cache.delete(`/${fileName}`);
  };

  deleteTemporaryFile = async (uri: string) => {
    if (this.temporaryUris.delete(uri)) URL.revokeObjectURL(uri);
  };
}
