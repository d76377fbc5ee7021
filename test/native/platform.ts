/** Which of the two Jest projects is running. */
export const platform = process.env.EXPO_OS as 'ios' | 'android'
