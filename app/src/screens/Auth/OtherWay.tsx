import type { ComponentProps } from 'react';

import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/atoms';

type Props = Omit<ComponentProps<typeof ActionButton>, 'style' | 'variant'>;

/** The lesser choice, tucked under a step's main button. */
export default function OtherWay(props: Props) {
  return (
    <ActionButton {...props} compact style={styles.link} variant="quiet" />
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -8 } });
