import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldLayout } from '@/components/FieldLayout';
import { lightTheme, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useServices, type SignaturePadHandle, type SignaturePadProps } from '@/services';

const PAD_HEIGHT = 220;

interface SignatureFieldProps extends Pick<SignaturePadProps, 'onChange' | 'onDrawingChange'> {
  error?: string;
}

export function SignatureField({ error, onChange, onDrawingChange }: SignatureFieldProps) {
  const { t } = useTranslation('signature', { keyPrefix: 'pad' });
  const { colors } = useTheme();
  const { SignaturePad } = useServices();
  const padRef = useRef<SignaturePadHandle>(null);
  const [isBlank, setIsBlank] = useState(true);

  function clearPad() {
    padRef.current?.clear();
    setIsBlank(true);
  }

  function handleDrawingChange(isDrawing: boolean) {
    setIsBlank(false);
    onDrawingChange(isDrawing);
  }

  return (
    <FieldLayout error={error}>
      <View style={styles.header}>
        <AppText variant="smallStrong">{t('label')}</AppText>
        <Button
          label={t('clear')}
          icon="rotate-ccw"
          variant="text"
          size="small"
          onPress={clearPad}
          style={styles.clear}
        />
      </View>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.paper, borderColor: error ? colors.danger : colors.borderStrong },
        ]}
      >
        <SignaturePad
          ref={padRef}
          accessibilityLabel={t('accessibilityLabel')}
          penColor={colors.ink}
          backgroundColor={colors.paper}
          onChange={onChange}
          onDrawingChange={handleDrawingChange}
          style={styles.pad}
        />
        <View style={styles.baseline}>
          {isBlank && (
            <AppText variant="small" align="center" maxFontSizeMultiplier={1.4} style={styles.hint}>
              {t('hint')}
            </AppText>
          )}
        </View>
      </View>
    </FieldLayout>
  );
}

// The pad is white in both colour schemes, so what is drawn over it takes the light colours.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: -6,
  },
  clear: { marginRight: -spacing.md },
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.card },
  pad: { height: PAD_HEIGHT },
  baseline: {
    position: 'absolute',
    right: spacing.xxl,
    bottom: 0,
    left: spacing.xxl,
    height: spacing.huge,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: lightTheme.colors.borderStrong,
    pointerEvents: 'none',
  },
  hint: { color: lightTheme.colors.textSecondary },
});
