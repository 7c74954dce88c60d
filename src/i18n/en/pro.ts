export const pro = {
  reasons: {
    general: { title: 'Room for everything', message: 'Track more, aim higher and look closer.' },
    parameterLimit: {
      title: 'Track more than {{limit}}',
      message: 'The free version tracks {{limit}} parameters at once. Get Pro, or archive one.',
    },
    goals: {
      title: 'Goals are part of Pro',
      message: 'Set a target and watch it fill as you log.',
    },
    widgets: {
      title: 'Widgets are part of Pro',
      message: 'See a figure without opening the app.',
    },
    bar: {
      title: 'Bar charts are part of Pro',
      message: 'Put days, weeks and months side by side.',
    },
    timeOfDay: {
      title: 'Time of day is part of Pro',
      message: 'See which hours your entries fall in.',
    },
    overview: {
      title: 'Overview is part of Pro',
      message: 'Every parameter side by side, and a year at a glance.',
    },
  },
  benefits: {
    parameters: { title: 'Unlimited parameters', message: 'As many as your life needs' },
    goals: { title: 'Goals and streaks', message: 'Daily, weekly and monthly targets' },
    charts: { title: 'More charts', message: 'Bars, time of day and overviews' },
    widgets: { title: 'Home-screen widgets', message: 'Your figures at a glance on your phone' },
  },
  seePro: 'See Daynotch Pro',
  plans: 'Plan',
  loadingPrices: 'Getting prices from the store…',
  purchase: 'Get Pro',
  purchasing: 'Waiting for the store…',
  restore: 'Restore purchases',
  restoring: 'Looking for your purchases…',
  terms: 'Renews until you cancel it in your store account. If Pro ends, nothing is deleted.',
  pricesFailed: 'The prices couldn’t be loaded. Check your connection.',
  outcomes: {
    active: 'Pro is restored',
    deferred: 'The store hasn’t confirmed this purchase yet. Pro starts once it does.',
    notFound: 'No Pro purchase was found for this store account.',
    unavailable: 'Purchases aren’t available in this build.',
    timeout: 'The store is taking too long. If it confirms your purchase, Pro starts by itself.',
    failed: 'The store couldn’t complete that. Check your connection and try again.',
  },
  success: {
    title: 'Pro is active',
    message: 'Thank you for keeping Daynotch private and free of ads.',
    continue: 'Continue',
  },
  status: {
    section: 'Pro',
    free: 'Free version · {{activeCount}} of {{limit}} parameters',
    overLimit: 'Free version · all {{activeCount}} parameters are kept',
    active: 'Active · confirmed {{when}}',
    unconfirmed: 'On hold until the store confirms it. Go online, then restore.',
  },
};
