// Replaces the imports that only Metro can load.
