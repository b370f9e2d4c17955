import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { CameraPermissionError } from '../errors';
import type { FileService, LocalFile } from '../types';

const MAX_IMAGE_DIMENSION = 2000;
const JPEG_QUALITY = 0.8;
const PDF_MIME_TYPE = 'application/pdf';

type Pickers = Pick<FileService, 'pickDocument' | 'pickImage' | 'takePhoto'>;

/** The iOS pickers return HEIC, which the server cannot decode. A PNG stays a PNG to keep a logo's transparency. */
async function reencodeImage(source: { uri: string; mimeType?: string }): Promise<Omit<LocalFile, 'size'>> {
  const format = source.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(source.uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_IMAGE_DIMENSION) {
    context.resize(width >= height ? { width: MAX_IMAGE_DIMENSION } : { height: MAX_IMAGE_DIMENSION });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return { uri, name: `image.${format}`, mimeType: `image/${format}` };
}

export function createPickers(getFileSize: (uri: string) => Promise<number>): Pickers {
  async function addSize(file: Omit<LocalFile, 'size'>): Promise<LocalFile> {
    return { ...file, size: await getFileSize(file.uri) };
  }

  async function readImageResult({ assets }: ImagePicker.ImagePickerResult): Promise<LocalFile | null> {
    const asset = assets?.[0];
    return asset ? addSize(await reencodeImage(asset)) : null;
  }

  return {
    async pickDocument() {
      const { assets } = await getDocumentAsync({ type: [PDF_MIME_TYPE, 'image/*'] });
      const asset = assets?.[0];
      if (!asset) {
        return null;
      }
      const { uri, name, mimeType = PDF_MIME_TYPE } = asset;
      return addSize(mimeType.startsWith('image/') ? await reencodeImage(asset) : { uri, name, mimeType });
    },
    pickImage: async () => readImageResult(await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images' })),
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) {
        throw new CameraPermissionError();
      }
      return readImageResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    },
  };
}
