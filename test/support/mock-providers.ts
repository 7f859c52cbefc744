import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/** A reply that never comes. */
export const STALL = { stall: "before the headers" };
export const STALL_IN_BODY = { stall: "in the body" };
export const HANG_UP = { hangUp: true };

/**
 * A provider on loopback. It gives its replies in turn and then repeats the last. A reply is
 * `{ status, headers, body }`, one of the faults above, or a function from the request to either.
 */
export async function mockProvider(...replies) {
  const requests = [];
  const server = createServer(async (incoming, response) => {
    const { method, url, headers } = incoming;
    const sent = await text(incoming);
    const request = { method, url, headers, body: sent && JSON.parse(sent), closed: once(response, "close") };
    requests.push(request);
    const next = replies.length > 1 ? replies.shift() : replies[0];
    send(typeof next === "function" ? await next(request) : next, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    answer: (...next) => void replies.splice(0, Infinity, ...next),
    close: () => server.close().closeAllConnections(),
  };
}

function send(reply, response) {
  if (reply === STALL) return;
  if (reply === HANG_UP) return response.destroy();
  const { status = 200, headers, body = "" } = reply;
  response.writeHead(status, { "Content-Type": "application/json", ...headers });
  if (reply === STALL_IN_BODY) response.write("{");
  else response.end(typeof body === "string" ? body : JSON.stringify(body));
}

/** Frankfurter's `GET /v2/rates`. */
export const frankfurterRows = (rates, date = "2027-01-06") => ({
  body: Object.entries(rates).map(([quote, rate]) => ({ date, base: "EUR", quote, rate })),
});

/** OpenAI's `POST /v1/chat/completions`. */
export const completion = (answer, { finishReason = "stop", refusal = null } = {}) => ({
  body: {
    id: "chatcmpl-1",
    object: "chat.completion",
    created: 1_799_312_400,
    model: "test-model",
    choices: [
      {
        index: 0,
        message: {
          role: "assistant",
          content: answer instanceof Object ? JSON.stringify(answer) : answer,
          refusal,
        },
        finish_reason: finishReason,
      },
    ],
  },
});

export const ITINERARY = "TP533 BER-LIS 2027-05-10 12:50\nTP532 LIS-BER 2027-05-14 07:25";

/** The draft of ITINERARY, with only the fields that every extractor gives. */
export const DRAFT = {
  trip: { destination: "Lisbon", startDate: "2027-05-10", endDate: "2027-05-14" },
  events: [
    {
      type: "flight",
      title: "Berlin to Lisbon",
      startAt: "2027-05-10T12:50",
      startTimeZone: "Europe/Berlin",
      confidence: 0.9,
    },
    {
      type: "flight",
      title: "Lisbon to Berlin",
      startAt: "2027-05-14T07:25",
      startTimeZone: "Europe/Lisbon",
      confidence: 0.9,
    },
  ],
};
