/** A name of 60 characters, the longest that every screen must hold. */
export const LONG_NAME = 'Venkatanarasimharajuvaripeta Subrahmanyam Chandrasekhar Iyer';
