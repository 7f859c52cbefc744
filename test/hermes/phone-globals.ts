// The published VM is older than a phone's, and bare. This adds only what a phone has from its own Hermes,
// React Native or Expo, so whatever else the core leans on fails here as it would there.
import "./host";
import "./timers";
import "abort-controller/polyfill";
import "core-js/es/array/at";
import "core-js/es/array/find-last";
import "core-js/es/array/find-last-index";
import "core-js/es/array/sort";
import "core-js/es/object/has-own";
import "core-js/modules/es.string.at-alternative";
import "core-js/es/typed-array/at";
import "core-js/stable/atob";
import "core-js/stable/btoa";
import "core-js/stable/structured-clone";
import "core-js/stable/url";
import "expo/virtual/streams";
