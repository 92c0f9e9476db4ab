export { nanoid as createId } from '@reduxjs/toolkit';
