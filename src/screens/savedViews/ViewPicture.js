import { StyleSheet, View } from 'react-native';

import { ViewChart } from './ViewChart';

export function ViewPicture({ view, size }) {
  return (
    <View style={styles.tile}>
      <ViewChart view={view} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: 13, overflow: 'hidden' } });
