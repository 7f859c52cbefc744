module.exports = require("./metro-base").browserMetroConfig(__dirname);
