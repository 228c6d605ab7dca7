import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';

/** State that lives in the screen's address. Empty text is left out of it. */
export function useTextParam(name: string) {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const { params } = useRoute<RouteProp<Record<string, Record<string, unknown> | undefined>>>();
  const value = params?.[name];
  const set = (text?: string) => navigation.setParams({ [name]: text || undefined });
  return [typeof value === 'string' ? value : undefined, set] as const;
}

/** The same for one of a few values. Anything else in the address counts as the usual one. */
export function useChoiceParam<Value extends string>(
  name: string,
  choices: readonly Value[],
  usual: Value,
) {
  const [text, setText] = useTextParam(name);
  const set = (value: Value) => setText(value === usual ? undefined : value);
  return [choices.find((choice) => choice === text) ?? usual, set] as const;
}
