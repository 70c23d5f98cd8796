export const reportCrash = (error) => console.error(error);
