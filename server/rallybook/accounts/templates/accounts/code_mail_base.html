{% extends "accounts/mail_base.html" %}
{% block content %}
<p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#E3F3E8;color:#075E36;font-size:34px;font-weight:700;letter-spacing:8px;text-align:center">{{ code }}</p>
<p style="margin:0">{% block instructions %}{% endblock %}</p>
{% endblock %}
{% block footer %}Didn't ask for a code? You can ignore this email.{% endblock %}
