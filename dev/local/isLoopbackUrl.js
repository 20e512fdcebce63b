const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export const isLoopbackUrl = (url) => LOOPBACK_HOSTNAMES.includes(url.hostname);
