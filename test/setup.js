// React captures a stack for every element, and the fake timers for every timeout. Jest raises the
// limit to 100 frames.
Error.stackTraceLimit = 10;
