export { lapContext } from "../../../core/text/trackWording.js";
