import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from 'react-native-paper';

import { GUTTER } from '../constants/layout';
import { useAppState, useHost } from '../stores/connection';
import { attempt } from '../stores/feedback';
import { common } from '../styles/common';
import { usePalette } from '../styles/theme';
import { IconAction } from './IconAction';
import { Label } from './Label';

const FALLEN_BACK = 'iCloud is unavailable, so files are saved on this device until it is back.';

function Banner({ icon, text, children }: { icon: string; text: string; children?: ReactNode }) {
  const palette = usePalette();
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: palette.selected }]}>
      <Icon source={icon} size={22} color={palette.brandText} />
      <Label numberOfLines={5} style={styles.text}>
        {text}
      </Label>
      {children}
    </View>
  );
}

/** The iCloud fallback while it lasts, and notices one at a time. */
export function Banners() {
  const { api } = useHost();
  const hasFallenBack = useAppState(
    ({ settings, storage }) => settings.storageRoot !== storage.active,
  );
  const notice = useAppState(({ notices }) => notices[0]);
  return (
    <>
      {hasFallenBack && <Banner icon="cloud-off-outline" text={FALLEN_BACK} />}
      {notice && (
        <Banner icon="information-outline" text={notice.message}>
          <IconAction
            icon="close"
            label="Dismiss notice"
            onPress={() => attempt(api.dismissNotice(notice.id))}
          />
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { ...common.row, paddingStart: GUTTER, paddingEnd: 4 },
  text: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: 12 },
});
