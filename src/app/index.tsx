export { HomeScreen as default } from "../features/trips/home-screen";
