import { View } from 'react-native';

export const fakeViews = {
  Pager: props => <View testID="pager" {...props} />,
  Gradient: () => null,
};
