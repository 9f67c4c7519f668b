import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarSubject } from './Avatar';
import { Row } from './Row';

type AvatarStackProps = { people: readonly AvatarSubject[]; size?: number; maxCount?: number; ringColor?: string };

const OVERLAP_RATIO = 0.14;

export function AvatarStack({ people, size = 28, maxCount = 3, ringColor }: AvatarStackProps): ReactNode {
  return (
    <Row gap="none">
      {people.slice(0, maxCount).map(({ name, id, photoUrl }, index) => (
        <View key={index} style={index > 0 && { marginLeft: -size * OVERLAP_RATIO }}>
          <Avatar name={name} id={id} photoUrl={photoUrl} size={size} ringColor={ringColor} />
        </View>
      ))}
    </Row>
  );
}
