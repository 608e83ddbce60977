import type { PhotoFilesAdapter } from '@/adapters';

/** An in-memory file system. A file's content is the name of the photo that it came from. */
export class FakePhotoFiles implements PhotoFilesAdapter {
  /** Content by URI. */
  readonly temporaryFiles = new Map<string, string>();
  /** Content by file name. */
  readonly storedFiles = new Map<string, string>();
  documentDirectoryUri = 'file:///documents';
  private fileCount = 0;

  createTemporaryFile = async (content: string): Promise<string> => {
    const uri = `file:///cache/${++this.fileCount}.jpg`;
    this.temporaryFiles.set(uri, content);
    return uri;
  };

  encodeJpeg = async (sourceUri: string) =>
    this.createTemporaryFile(readFile(this.temporaryFiles, sourceUri));

  storePhoto = async (temporaryUri: string) => {
    const fileName = `photo-${++this.fileCount}.jpg`;
    this.storedFiles.set(fileName, readFile(this.temporaryFiles, temporaryUri));
    this.temporaryFiles.delete(temporaryUri);
    return fileName;
  };

  getPhotoUri = (fileName: string) => `${this.documentDirectoryUri}/${fileName}`;

  hasPhoto = async (fileName: string) => this.storedFiles.has(fileName);

  listPhotos = async () => [...this.storedFiles.keys()];

  appendPhotoPart = async (form: FormData, fieldName: string, fileName: string) => {
    const content = readFile(this.storedFiles, fileName);
    form.append(fieldName, new Blob([content], { type: 'image/jpeg' }), fileName);
  };

  deletePhoto = async (fileName: string) => void this.storedFiles.delete(fileName);

  deleteTemporaryFile = async (uri: string) => void this.temporaryFiles.delete(uri);
}

function readFile(files: Map<string, string>, key: string): string {
  const content = files.get(key);
  if (content === undefined) throw new Error(`File ${key} does not exist`);
  return content;
}
