export const TEST_LOGINS = {
  inspector: {
    email: 'inspector@rackwalk.test',
    name: 'Imani Okafor',
    about: 'Inspector at two of the three sites',
  },
  manager: { email: 'manager@rackwalk.test', name: 'Marta Lindqvist', about: 'Site manager' },
  admin: { email: 'admin@rackwalk.test', name: 'Arjun Mehta', about: 'Admin' },
  newAdmin: { email: 'new@rackwalk.test', name: 'Noor Haddad', about: 'New admin with no sites' },
  inactive: {
    email: 'inactive@rackwalk.test',
    name: 'Iain Brodie',
    about: 'Admin whose subscription is inactive',
  },
};

/** A second inspector, so that findings have more than one author. */
export const COLLEAGUE = { email: 'colleague@rackwalk.test', name: 'Tomás Ferreira' };
