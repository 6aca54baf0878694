// Stands for global.css, which only Metro compiles. Class names have no styles under Jest.
module.exports = {};
