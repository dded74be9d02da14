<resources>
  <color name="brand">#0B6B57</color>
  <color name="window_background">#FFFFFF</color>
</resources>
