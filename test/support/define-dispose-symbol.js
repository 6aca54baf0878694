// Node 20 lacks Symbol.dispose in Jest's contexts, and mediabunny defines it on import. Skia keys a
// method with it, so the symbol must not change between the two imports.
Symbol.dispose ??= Symbol('Symbol.dispose');
