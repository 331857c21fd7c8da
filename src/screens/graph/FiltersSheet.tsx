import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import DateField from '../../components/DateField';
import FilterChips from '../../components/FilterChips';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import SectionTitle from '../../components/SectionTitle';
import Segmented from '../../components/Segmented';
import Sheet from '../../components/Sheet';
import SwitchRow from '../../components/SwitchRow';
import { type Atlas, withPins } from '../../graph/atlas';
import { space } from '../../theme/tokens';
import type { OnMove } from './canvas/useNodeDrag';
import { useGraphOptions } from './useGraphOptions';
import { useSavedViews } from './useSavedViews';

interface Props {
  atlas: Atlas;
  onChange: OnMove;
  onClose: () => void;
}

const FORMATS = ['any', 'markdown', 'rich', 'plain'] as const;

export default function FiltersSheet({ atlas, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const { options, change, reset } = useGraphOptions();
  const { views, apply, isApplied, save, remove } = useSavedViews();
  const pinned = [...atlas.graph.ranked.filter(node => atlas.pinned[node])];

  return (
    <Sheet
      visible
      title={t('graph.filters.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            kind="text"
            label={t('graph.filters.reset')}
            onPress={reset}
          />
          <Button
            kind="tonal"
            icon="bookmark-plus"
            label={t('graph.views.save')}
            onPress={() => void save()}
          />
        </>
      }
    >
      <View style={styles.line}>
        <FilterChips />
      </View>
      <Segmented
        label={t('graph.filters.format')}
        options={FORMATS.map(value => ({
          value,
          label:
            value === 'any'
              ? t('graph.filters.anyFormat')
              : t(`common.format.${value}`),
        }))}
        value={options.format ?? 'any'}
        onChange={format =>
          change({ format: format === 'any' ? null : format })
        }
      />
      <View style={styles.line}>
        {(['from', 'to'] as const).map(end => (
          <View key={end} style={styles.date}>
            <DateField
              label={t(`graph.filters.${end}`)}
              day={options[end]}
              onChange={day => change({ [end]: day })}
            />
          </View>
        ))}
      </View>
      <View style={styles.rows}>
        <SwitchRow
          title={t('graph.filters.hideOrphans')}
          detail={t('graph.filters.hideOrphansDetail')}
          value={options.hideOrphans}
          onChange={hideOrphans => change({ hideOrphans })}
        />
        <SwitchRow
          title={t('graph.filters.unresolved')}
          detail={t('graph.filters.unresolvedDetail')}
          value={options.showUnresolved}
          onChange={showUnresolved => change({ showUnresolved })}
        />
        {pinned.length > 0 && (
          <Row
            icon="pin-off"
            title={t('graph.filters.releaseAll', { count: pinned.length })}
            onPress={() => onChange(withPins(atlas, pinned, false), pinned)}
          />
        )}
        {views.length > 0 && (
          <SectionTitle title={t('graph.views.title')} style={styles.heading} />
        )}
        {views.map(view => (
          <View key={view.name} style={styles.view}>
            <Row
              icon="bookmark"
              title={view.name}
              selected={isApplied(view)}
              style={styles.name}
              onPress={() => {
                apply(view);
                onClose();
              }}
            />
            <IconButton
              icon="trash-2"
              color="muted"
              label={t('graph.views.remove', { name: view.name })}
              onPress={() => remove(view)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingVertical: 6,
  },
  date: { flexGrow: 1, flexBasis: 210 },
  rows: { marginHorizontal: -14 },
  heading: { marginStart: space.sm },
  view: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
