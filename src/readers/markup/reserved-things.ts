import { uniq } from "es-toolkit/array/uniq";
import { airportByCode, airportPlace } from "../../domain/places/airports";
import { flightNumber } from "../spelling";
import type { Subject } from "../stated-finding";
import { airportNamed } from "../text/places/airport-named";
import { zoneOfPlace } from "../text/places/zone-of-place";
import { airlineIn } from "../text/short-text";
import type { SchemaItem } from "./schema-item";

type ThingReader = (thing: SchemaItem, reservation: SchemaItem) => Subject;

function addressOf(place: SchemaItem): string | undefined {
  const address = place.item("address");
  const parts = ["streetAddress", "postalCode", "addressLocality", "addressRegion", "addressCountry"].flatMap(
    (name) => address.text(name) ?? [],
  );
  // Some issuers put the whole address in the street's place, and its parts after it again.
  const [street = "", ...rest] = parts;
  return uniq([street, ...rest.filter((part) => !street.includes(part))]).join(", ") || address.text("name");
}

const zoneOf = (place: SchemaItem) =>
  zoneOfPlace(addressOf(place) ?? "") ?? zoneOfPlace(place.text("name") ?? "");

function stopOf(stop: SchemaItem) {
  const name = stop.text("name") ?? addressOf(stop);
  return { place: name ? { name } : undefined, zone: zoneOf(stop) };
}

function airportOf(stop: SchemaItem) {
  const airport = airportByCode(stop.text("iataCode") ?? "") ?? airportNamed(stop.text("name") ?? "");
  return airport ? { place: airportPlace(airport), zone: airport.zone } : stopOf(stop);
}

function route(trip: SchemaItem, kinds: string[], read = stopOf) {
  const [from, to] = ["departure", "arrival"].map((end) =>
    read(trip.item(...kinds.map((kind) => end + kind))),
  );
  return { origin: from?.place, startZone: from?.zone, destination: to?.place, endZone: to?.zone };
}

function at(place: SchemaItem) {
  const zone = zoneOf(place);
  return { locationText: place.text("name"), address: addressOf(place), startZone: zone, endZone: zone };
}

function trainNumber(trip: SchemaItem): string | undefined {
  const [brand, number] = [trip.text("trainCode", "trainName"), trip.text("trainNumber")];
  return brand && number && /^\d+$/.test(number) && !brand.includes(number)
    ? `${brand} ${number}`
    : (number ?? brand);
}

/** By the reservation's type, less the word Reservation. */
export const THING_READERS = new Map<string, ThingReader>(
  Object.entries<ThingReader>({
    Flight: (flight) => {
      const airline = flight.item("airline", "provider", "carrier").text("iataCode", "name") ?? "";
      const number = flight.text("flightNumber");
      return {
        type: "flight",
        ...route(flight, ["Airport"], airportOf),
        number: flightNumber(number, airline) ?? flightNumber(number, airlineIn(airline)),
        terminal: flight.text("departureTerminal"),
        gate: flight.text("departureGate"),
      };
    },
    Train: (trip) => ({
      type: "train",
      ...route(trip, ["Station"]),
      number: trainNumber(trip),
      gate: trip.text("departurePlatform"),
    }),
    Bus: (trip) => ({
      type: "other",
      kind: "bus",
      ...route(trip, ["BusStop", "Station"]),
      number: trip.text("busNumber", "busName"),
    }),
    Boat: (trip) => ({ type: "other", kind: "ferry", ...route(trip, ["BoatTerminal"]) }),
    Lodging: (hotel) => ({ type: "hotel", title: hotel.text("name"), ...at(hotel) }),
    FoodEstablishment: (restaurant) => ({
      type: "other",
      kind: "restaurant",
      title: restaurant.text("name"),
      ...at(restaurant),
    }),
    Event: (event) => ({ type: "event", title: event.text("name"), ...at(event.item("location")) }),
    RentalCar: (car, reservation) => ({
      type: "other",
      kind: "car",
      title: car.text("rentalCompany") ?? reservation.text("provider") ?? car.text("name"),
      ...at(reservation.item("pickupLocation")),
      endZone: zoneOf(reservation.item("dropoffLocation", "pickupLocation")),
    }),
    Taxi: (_, reservation) => ({ type: "other", title: "Taxi", ...at(reservation.item("pickupLocation")) }),
  }),
);
