import Screen from '../../components/Screen';

export default function MeScreen() {
  return <Screen variant="large" title="Me" />;
}
