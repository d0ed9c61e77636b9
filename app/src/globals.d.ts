/** Hermes and browsers both have it, but React Native's types leave it out. */
declare const performance: { now(): number };
