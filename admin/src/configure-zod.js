import { z } from 'zod';

// The Content Security Policy forbids eval, which zod would try when the first schema is defined.
z.config({ jitless: true });
