import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';

interface Props {
  title: string;
  /** Says how to fill a section that is empty. */
  hint?: string | false;
  children?: ReactNode;
}

export default function SideHeading({ title, hint, children }: Props) {
  return (
    <>
      <SectionTitle title={title} style={styles.heading}>
        {children}
      </SectionTitle>
      {hint ? (
        <Text variant="caption" color="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 40, marginTop: 6, paddingStart: 10 },
  hint: { paddingHorizontal: 18, paddingBottom: 6 },
});
