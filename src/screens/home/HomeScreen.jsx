import Screen from '../../components/Screen';

export default function HomeScreen() {
  return <Screen variant="large" title="Home" />;
}
