// three's CommonJS entry, which fiber's native build requires, calls process.emitWarning.
// React Native does not define it. Both entry points import this module first.
process.emitWarning ??= () => {};
