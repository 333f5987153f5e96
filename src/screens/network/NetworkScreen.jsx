import Screen from '../../components/Screen';

export default function NetworkScreen() {
  return <Screen variant="large" title="Network" />;
}
