import type { Language } from "../language";

export const english: Language = {
  months:
    "january jan, february feb, march mar, april apr, may, june jun, july jul, august aug, september sep sept, october oct, november nov, december dec",
  weekdays:
    "sunday sun, monday mon, tuesday tue tues, wednesday wed, thursday thu thur thurs, friday fri, saturday sat",
  phrases: {
    departure:
      "departure, departures, depart, departs, departing, dep, leaves, leave, leaving, lv, take-off, takeoff, std, etd, sails",
    arrival: "arrival, arrivals, arrive, arrives, arriving, arr, ar, landing, lands, eta",
    from: "from, origin",
    to: "to, destination",
    boarding: "boarding, boards, board at, gate opens, be at the gate, at gate",
    closing:
      "gate closes, gate closure, gate closing, gate close, closes, boarding ends, boarding closes, latest check-in, last check-in, check-in closes, check-in opens, check-in deadline, check-in by, bag drop, baggage drop, arrive by, be at the airport, arrive at the airport, arrive at the station, gates close, counter closes, check-in ends, check-in closing, reporting time, report by, doors close, clear security by, security by, drop-off closes, baggage drop-off, bag drop-off, go to gate, last call",
    checkIn: "check-in, checkin, checking in",
    checkOut: "check-out, checkout, checking out",
    pickUp: "pick-up, pickup, collection, collect, picking up",
    dropOff: "drop-off, dropoff, dropping off",
    doors: "doors, doors open, gates open, entry from, door time, admission from",
    start:
      "start, starts, begins, show time, showtime, kick-off, kickoff, starting, curtain, entry time, time slot, timeslot",
    date: "date, dates, travel date, date of travel, date of journey, valid on, date of visit, visit date, journey date",
    time: "time, times",
    duration:
      "duration, travel time, flight time, flying time, journey time, total time, layover, stopover, connection time, transfer time, elapsed, trip time, travelling time, traveling time, waiting time, transit time, change time",
    issued:
      "issued, issue date, date of issue, booking date, date of booking, booked on, reservation date, order date, ordered on, order placed, purchase date, date of purchase, purchased, invoice date, payment date, transaction date, paid on, printed, sent, created, generated, confirmation date, time of booking, booking time, date booked, booking made, reserved on, placed on, date issued, issuing date, ticketed, ticketing date, receipt date, date of payment, bought, modified, last updated, date of order, issue place, place of issue, issuing office",
    aside:
      "valid, validity, expires, expiry, birth, born, dob, cancellation, cancel, refund, refundable, due, charged, opening hours, open from, open daily, office hours, customer service, call centre, call center, reception, breakfast, time limit, deadline, nvb, nva, expiration, hours of operation, call us, contact us, hotline, helpline, not valid before, not valid after, book by, pay by, offer ends, quiet hours, front desk, on sale, unsubscribe, copyright",
    previous:
      "previous, previously, original, originally, old, instead of, was scheduled, changed from, moved from",
    replacement: "new, updated, revised, rebooked, alternative, rescheduled",
    outbound: "outbound, outward, going out, onward",
    inbound: "return, inbound, homebound, returning, coming back",
    flight: "flight, flights, flt",
    aviation:
      "airline, airlines, airways, airport, aircraft, boarding pass, boarding card, airbus, boeing, nonstop, non-stop, frequent flyer, fly",
    train: "train, trains",
    railway: "rail, railway, railways, railcard, off-peak",
    bus: "bus, coach service, coach ticket, coach station, by coach, your coach, bus station, bus stop, bus terminal",
    ferry: "ferry, ferries, sailing, vessel, ship, crossing, ferry terminal, foot passenger",
    hotel:
      "hotel, hotels, hostel, inn, resort, suites, apartment, apartments, guesthouse, guest house, lodge, motel, villa, ryokan, property, accommodation, campsite, b&b, bed and breakfast, aparthotel, cottage",
    lodging: "room, rooms, stay, host, hosted by",
    nights: "night, nights",
    car: "car rental, rental car, car hire, hire car, rent a car, rental, or similar, vehicle, car",
    restaurant:
      "restaurant, table, table for, party of, party size, diners, dinner reservation, covers, bistro, brasserie, dining reservation, lunch reservation",
    event:
      "event, concert, show, festival, performance, match, conference, exhibition, film, movie, tour, gig, musical, screening, workshop, meetup, game, live",
    admission: "ticket, tickets, admission, admit, section, standing, registration, attendee ticket, stalls",
    gate: "gate",
    platform: "platform, track, plat, platf",
    terminal: "terminal, departure terminal",
    arrivalTerminal: "arrival terminal",
    seat: "seat, seats",
    coach: "coach, carriage, car",
    block: "block, section, sector",
    row: "row",
    carrierReference:
      "airline reference, airline booking reference, airline booking ref, airline confirmation, airline record locator, airline locator, airline pnr, airline ref, airline reservation code, airline booking code, flight booking ref, check-in reference, check-in code, airline confirmation number, airline confirmation code, airline booking number, airline reservation number, flight confirmation code, vendor locator, carrier reference, check-in references, airline references",
    reference:
      "booking reference, booking ref, booking code, booking number, booking no, booking id, confirmation number, confirmation code, confirmation no, reservation number, reservation code, reservation no, reservation id, reservation reference, record locator, locator, pnr, transaction code, booking confirmation number, booking confirmation code, reservation confirmation number, confirmation id, reservation ref, order reference, order code, collection reference, ticket collection reference, rloc, rec loc",
    order: "confirmation, conf, reference, ref, booking, reservation, order, itinerary, trip id, trip number",
    otherNumber:
      "ticket number, ticket no, customer reference, customer number, payment reference, invoice number, membership number, pin, frequent flyer number, member number, account number, customer id, member id, phone number, transaction id",
    traveler:
      "passenger, passengers, passenger name, traveler, travelers, traveller, travellers, guest name, lead guest, guest, main driver, driver, name, ticket holder, prepared for, attendee",
    venue: "venue, location, where",
    address: "address",
    total:
      "total, grand total, total price, total cost, total paid, total amount, amount paid, total fare, total charged, total due, final price",
    price: "price, fare, amount, cost",
    operatedBy: "operated by, operated as, codeshare, sold as",
    subject: "subject",
    cancelled: "cancelled, canceled, cancellation confirmation, cancellation confirmed, cancellation number",
    conditional:
      "if, can, cannot, may, will, would, should, must, not, unless, in case, in the event, when, or, be",
    hall: "hall, theatre, theater, arena, stadium, museum, cinema, opera, academy, auditorium, gallery, convention center, convention centre",
    end: "end, ends",
    until: "until, before, no later than",
    agencyReference:
      "agency record locator, agency reference, agency booking reference, agency locator, agency confirmation, trip locator",
    party: "guests, people, persons",
    offer:
      "book now, buy now, buy tickets, get tickets, book your tickets, tickets from, newsletter, digest, book by",
    directions: "getting here, getting there, how to get, nearest, public transport, public transit",
    booking: "booking, booked, reservation, reserved, confirmation, confirmed, order",
    station:
      "station, central, airport, international, intl, parkway, street, st, cross, port, harbour, harbor, pier, coach station, bus station, bus terminal, bus stop, ferry terminal, hl.n., sbb",
    honorific: "mr, mrs, ms, miss, mstr, dr",
    clock: "at, hrs, o'clock",
    filler:
      "the, your, our, is, on, in, of, for, and, by, with, via, no, nr, number, code, id, details, information, info, summary, local, scheduled, estimated, status, class, economy, business, first class, standard, premium, adult, adults, child, direct, stop, stops, change, changes, route, journey, trip, baggage, cabin, carrier, service, operator, window, aisle, single, one way, dear, thank you, thanks, please, after, type, basis, issuing",
  },
};
