import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { StructureKind } from '@/structures';

export type Routes = {
  Home: undefined;
  Visualizer: { kind: StructureKind };
  Explanation: { kind: StructureKind };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
