import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { ApronContext, useGutters } from './Screen';
import { useStyles } from './Screen.styles';

/** Longer values, such as "No tasks", step down a size to fit a small phone. */
const SHORT_VALUE = 6;

/** The lower part of the header, which scrolls away with the content. */
export function Apron(): ReactElement {
  const styles = useStyles();
  const { figures, longTitle } = useContext(ApronContext);
  return (
    <View style={[styles.apron, useGutters()]}>
      <View style={styles.apronFill} />
      {longTitle !== undefined && (
        <Text variant="title" tone="onFill" role="heading">
          {longTitle}
        </Text>
      )}
      {figures && (
        <View style={styles.figures}>
          {figures.map(({ label, value = '–' }, index) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={[styles.figure, index > 0 && styles.laterFigure]}
            >
              <Text
                variant={
                  String(value).length > SHORT_VALUE ? 'heading' : 'figure'
                }
                tone="onFill"
                centered
                maxFontSizeMultiplier={1.4}
              >
                {value}
              </Text>
              <Text
                variant="caption"
                tone="onFill"
                centered
                maxFontSizeMultiplier={1.6}
              >
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View style={styles.apronEnd} />
    </View>
  );
}
