import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProgressBar from 'react-native-progress/Bar';

import { useAppStore } from '../../store/hooks';
import { useTheme } from '../../theme';

/** The running sync's progress. It is indeterminate until the first page or batch is done. */
export function SyncProgress({ color = 'primary', trackColor = 'track', height = 6 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const progress = useAppStore(({ sync }) => sync.progress);
  return (
    <View
      role="progressbar"
      aria-label={t('sync.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={progress ? Math.round(progress * 100) : undefined}
    >
      <ProgressBar
        useNativeDriver
        progress={progress}
        indeterminate={!progress}
        width={null}
        height={height}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
      />
    </View>
  );
}
