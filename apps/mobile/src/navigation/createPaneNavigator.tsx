import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import {
  NativeStackView,
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
} from '@react-navigation/native-stack';
import { hasPanes } from './layout';
import { paneRouter } from './pane-router';
import { Panes } from './Panes';

/** One stack, which a phone shows a screen at a time, and a wide window side by side. */
export function createPaneNavigator<Routes extends ParamListBase>(): TypedNavigator<
  NativeStackTypeBag<Routes, undefined>
> {
  return createNavigatorFactory(PaneNavigator)();
}

function PaneNavigator(props: NativeStackNavigatorProps) {
  const { render, state, descriptors, navigation, describe } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, { ...props, UNSTABLE_router: paneRouter });
  return render(
    hasPanes() ? (
      <Panes {...{ state, descriptors }} />
    ) : (
      <NativeStackView {...{ state, descriptors, navigation, describe }} />
    ),
  );
}
