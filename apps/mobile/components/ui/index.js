export { Button } from './Button';
export { Card, ListCard } from './Card';
export { Chip } from './Chip';
export { ChipGroup, ChipRow } from './ChipRow';
export { ConfirmProvider, useConfirm } from './ConfirmProvider';
export { EmptyState } from './EmptyState';
export { ActionTile, KeyValueRow, ProgressBar, Stat, StatTile } from './Figures';
export { FloatingButton } from './FloatingButton';
export { Garland } from './Garland';
export { Icon } from './Icon';
export { IconButton } from './IconButton';
export { IconTile } from './IconTile';
export { Input, InputFrame } from './Input';
export { Columns, Divider, Row, Stack } from './Layout';
export { List } from './List';
export { ListRow } from './ListRow';
export { BaseLayer } from './ModalLayer';
export { Notice } from './Notice';
export { OptionPicker } from './OptionPicker';
export { OverflowMenu } from './OverflowMenu';
export { PeriodStepper } from './PeriodStepper';
export { Pill } from './Pill';
export { Screen } from './Screen';
export { RefreshContext } from './screenContexts';
export { SearchField } from './SearchField';
export { SectionHeader } from './SectionHeader';
export { SegmentedControl } from './SegmentedControl';
export { Sheet } from './Sheet';
export { Skeleton } from './Skeleton';
export {
  ErrorState,
  NoResultsState,
  NotFoundState,
  NotPermittedState,
  RequestErrorState,
} from './States';
export { SwitchRow } from './SwitchRow';
export { Text } from './Text';
export { Touchable } from './Touchable';
export { useBackButton } from './useBackButton';
export { useIsNarrow } from './useIsNarrow';
export { VirtualList } from './VirtualList';
