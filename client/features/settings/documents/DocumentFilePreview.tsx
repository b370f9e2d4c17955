import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListItem } from '@/components/ListItem';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { LocalFile } from '@/services';

import { formatFileSize } from '../formatFileSize';
import { useImageFile } from '../queries';
import { getDocumentPath, type ComplianceDocument } from './documentTypes';

function isImage(mediaType: string): boolean {
  return mediaType.startsWith('image/');
}

interface FileRowProps {
  name: string;
  byteCount: number;
  onPress?: () => void;
}

function FileRow({ name, byteCount, onPress }: FileRowProps) {
  return (
    <ListGroup>
      <ListItem icon="file-text" title={name} subtitle={formatFileSize(byteCount)} onPress={onPress} />
    </ListGroup>
  );
}

interface LocalFilePreviewProps {
  file: LocalFile;
}

export function LocalFilePreview({ file }: LocalFilePreviewProps) {
  const { t } = useTranslation('settings');
  const { colors } = useTheme();

  if (!isImage(file.mimeType)) {
    return <FileRow name={file.name} byteCount={file.size} />;
  }
  return (
    <Image
      source={{ uri: file.uri }}
      accessibilityLabel={t('documents.imageLabel')}
      contentFit="contain"
      cachePolicy="none"
      style={[styles.image, { backgroundColor: colors.fill }]}
    />
  );
}

interface StoredFilePreviewProps {
  document: ComplianceDocument;
  onOpenPdf: () => void;
}

export function StoredFilePreview({ document, onOpenPdf }: StoredFilePreviewProps) {
  const isPhoto = isImage(document.mediaType);
  const { data: imageFile } = useImageFile(getDocumentPath(document), isPhoto ? document.id : null);

  return imageFile ? (
    <LocalFilePreview file={imageFile} />
  ) : (
    <FileRow name={document.fileName} byteCount={document.byteCount} onPress={isPhoto ? undefined : onOpenPdf} />
  );
}

const styles = StyleSheet.create({
  image: { height: 160, borderRadius: radii.tile },
});
