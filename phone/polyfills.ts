// What our libraries expect of a JavaScript engine, and neither Hermes nor Expo supplies.
import "react-native-get-random-values";
