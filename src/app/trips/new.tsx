export { TripEditor as default } from "../../features/trips/trip-editor";
